export { usePreventRemove as useLeaveGuard } from 'expo-router/react-navigation';
