export { PlotQualityScreen as default } from '~/features/eudr/plot-quality-screen';
