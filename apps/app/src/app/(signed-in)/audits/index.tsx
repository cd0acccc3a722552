export { AuditsScreen as default } from '~/features/certification/audits/audits-screen';
