export { TopicScreen as default } from '@/components/topic/topic-screen';
