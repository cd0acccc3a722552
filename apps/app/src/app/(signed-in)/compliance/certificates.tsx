export { CertificatesScreen as default } from '~/features/certification/certificates/certificates-screen';
