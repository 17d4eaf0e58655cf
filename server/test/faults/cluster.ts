import { startServerProcess } from '@waypact/dev/testing/server-process';
import { startTcpProxy } from '@waypact/dev/testing/tcp-proxy';
import { createTestEnvironment } from '@waypact/dev/testing/test-server';
import { Redis } from 'ioredis';

const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379';

async function assertRedisReachable() {
  const redis = new Redis(REDIS_URL, { lazyConnect: true, retryStrategy: null }).on('error', () => {});
  await redis.connect().catch(() => {
    throw new Error(`Cannot connect to Redis at REDIS_URL=${REDIS_URL}`);
  });
  await redis.quit();
}

/** Starts two production processes together on one empty database. Each reaches PostgreSQL through its own proxy. */
export async function startCluster({ hasRedis }) {
  if (hasRedis) await assertRedisReachable();
  const environment = await createTestEnvironment();
  const redisProxy = await startTcpProxy(REDIS_URL, 6379);
  const allNodes = [];

  async function startNode() {
    const databaseProxy = await startTcpProxy(environment.settings.DATABASE_URL);
    const serverProcess = await startServerProcess(environment, {
      DATABASE_URL: databaseProxy.url,
      REDIS_URL: hasRedis ? redisProxy.url : '',
      API_REQUESTS_PER_MINUTE: '1000000',
      LOG_LEVEL: 'silent',
    });
    allNodes.push({ ...serverProcess, databaseProxy });
    return allNodes.at(-1);
  }

  return {
    nodes: await Promise.all([startNode(), startNode()]),
    redisProxy,
    startNode,
    async close() {
      await Promise.all(allNodes.map((node) => node.stopProcess().then(node.databaseProxy.close)));
      await Promise.all([redisProxy.close(), environment.close()]);
    },
  };
}
