export { TopicsScreen as default } from '@/components/topic/topics-screen';
