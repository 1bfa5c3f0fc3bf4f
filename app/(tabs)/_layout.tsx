export { TabsLayout as default } from '@/ui/navigation/TabsLayout';
