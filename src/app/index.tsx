export { HomeScreen as default } from '@/screens/root/home-screen';
