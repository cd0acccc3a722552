export { InspectionScreen as default } from '~/features/certification/inspections/inspection-screen';
