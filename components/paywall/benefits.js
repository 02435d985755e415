export const BENEFITS = [
  { title: 'Unlimited companion', icon: 'message-circle', tone: 'green' },
  { title: 'Every lesson', icon: 'book-open', tone: 'gold' },
  { title: 'Full sleep library', icon: 'moon', tone: 'purple' },
  { title: 'Advanced insights', icon: 'bar-chart-2', tone: 'red' },
];
