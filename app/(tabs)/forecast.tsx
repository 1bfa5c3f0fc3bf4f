export { ForecastScreen as default } from '@/ui/forecast/ForecastScreen';
