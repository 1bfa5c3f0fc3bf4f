export { FlightSearchScreen as default } from '@/ui/flights/FlightSearchScreen';
