export { SlidingPanel as Panel } from './SlidingPanel';

export const fetchPanel = () => undefined;
