export { PlotScreen as default } from '~/features/plots/plot-screen';
