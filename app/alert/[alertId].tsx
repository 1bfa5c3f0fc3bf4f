export { AlertDetailScreen as default } from '@/ui/alerts/AlertDetailScreen';
