export { UpgradeScreen as default } from '@/ui/premium/UpgradeScreen';
