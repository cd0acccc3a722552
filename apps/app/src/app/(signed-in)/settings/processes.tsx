export { ProcessTypesScreen as default } from '~/features/lots/processes/process-types';
