export { ProRadarScreen as default } from '@/ui/proRadar/ProRadarScreen';
