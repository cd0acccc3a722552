export { ImsScreen as default } from '~/features/certification/dashboards/ims-screen';
