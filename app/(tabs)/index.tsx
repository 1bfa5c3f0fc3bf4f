export { MapScreen as default } from '@/ui/map/MapScreen';
