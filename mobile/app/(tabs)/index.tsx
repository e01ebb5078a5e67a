export { TopicsScreen as default } from '@/components/topics/topics-screen';
