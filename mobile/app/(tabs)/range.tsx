export { RangeScreen as default } from '@/components/range/range-screen';
