export { InspectionsScreen as default } from '~/features/certification/inspections/inspections-screen';
