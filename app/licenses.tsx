export { LicensesScreen as default } from '@/ui/settings/LicensesScreen';
