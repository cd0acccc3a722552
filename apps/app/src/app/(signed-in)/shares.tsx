import { screenNamed } from '~/shell/lazy-screens';

export default screenNamed('GrantsScreen');
