export { StationPickerScreen as default } from '@/ui/proRadar/StationPickerScreen';
