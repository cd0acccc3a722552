export { PlotEditorScreen as default } from '~/features/plots/editor/plot-editor-screen';
