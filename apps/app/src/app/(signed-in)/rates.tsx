export { RatesScreen as default } from '~/features/certification/dashboards/rates-screen';
