export { PlotImportScreen as default } from '~/features/plots/plot-import-screen';
