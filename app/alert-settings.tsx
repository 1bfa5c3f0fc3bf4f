export { AlertSettingsScreen as default } from '@/ui/alerts/settings/AlertSettingsScreen';
