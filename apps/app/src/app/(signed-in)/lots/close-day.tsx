export { CloseDayScreen as default } from '~/features/lots/close-day-screen';
