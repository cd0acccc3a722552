/** On a phone, the router measures the insets. */
export { Fragment as SafeArea } from 'react';
