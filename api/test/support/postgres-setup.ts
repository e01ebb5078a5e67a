import { startCluster } from './postgres-cluster';

export default async function setUp(project) {
  const cluster = await startCluster(['fsync=off', 'max_connections=200']);
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
