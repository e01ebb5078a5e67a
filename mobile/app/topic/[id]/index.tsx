export { TopicScreen as default } from '@/components/topics/topic-screen';
