export { NotFoundScreen as default } from '@/ui/navigation/NotFoundScreen';
