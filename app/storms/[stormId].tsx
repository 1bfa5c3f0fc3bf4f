export { StormScreen as default } from '@/ui/storms/StormScreen';
