export { useKeepAwake as useStayAwake } from 'expo-keep-awake';
