export { SpectrumScreen as default } from '@/components/spectrum/spectrum-screen';
