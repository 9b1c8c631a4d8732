import { SECOND_MS } from "@/constants/time";
import { getErrorDetails } from "@/domain/app-error";
import { isRetryable, listSendableItems } from "@/domain/queue";
import type { ErrorDetails } from "@/types/errors";
import type { QueueItem, QueueTask } from "@/types/queue";
import type { Clock } from "../clock";
import type { Network } from "../network";
import type { Queue } from "./queue-store";

/** The limit for uploads and, separately, for calls, so that a large file never delays a trip. */
const MAX_CONCURRENT_TASKS = 2;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export interface QueueRunner {
  /** Cancels every retry delay. */
  retryNow(): void;
  stop(): void;
}

interface RunnerDependencies {
  queue: Queue;
  network: Network;
  clock: Pick<Clock, "getNow">;
  sendTask(task: QueueTask): Promise<void>;
}

/** Sends the queue's items while the device is connected, and retries those that fail. */
export function startQueueRunner({
  queue,
  network,
  clock,
  sendTask,
}: RunnerDependencies): QueueRunner {
  const runningUploadIds = new Set<string>();
  const runningCallIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isStopped = false;

  function scheduleRetry(id: string, { params }: ErrorDetails): void {
    const failureCount = failureCounts.get(id) ?? 0;
    failureCounts.set(id, failureCount + 1);
    const backoffMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const quotaDelayMs = Number(params.retryAt ?? 0) - clock.getNow();
    const timer = setTimeout(
      () => {
        retryTimers.delete(id);
        startSendableItems();
      },
      Math.max(backoffMs, quotaDelayMs),
    );
    retryTimers.set(id, timer);
  }

  async function sendItem(item: QueueItem): Promise<void> {
    try {
      await queue.update(item.id, { status: "attempted" });
      await sendTask(item.task);
      await queue.acknowledge(item);
    } catch (failure) {
      if (isStopped) return;
      const error = getErrorDetails(failure);
      if (isRetryable(error.code)) scheduleRetry(item.id, error);
      await queue.update(item.id, {
        error,
        status: isRetryable(error.code) ? "attempted" : "refused",
      });
    }
  }

  function startSendableItems(): void {
    if (isStopped || !network.getState().isConnected) return;
    for (const item of listSendableItems(queue.store.getState().items)) {
      const runningIds = item.task.name === "upload" ? runningUploadIds : runningCallIds;
      if (
        runningIds.has(item.id) ||
        retryTimers.has(item.id) ||
        runningIds.size >= MAX_CONCURRENT_TASKS
      )
        continue;
      runningIds.add(item.id);
      void sendItem(item).finally(() => {
        runningIds.delete(item.id);
        startSendableItems();
      });
    }
  }

  function cancelRetryTimers(): void {
    for (const timer of retryTimers.values()) clearTimeout(timer);
    retryTimers.clear();
    failureCounts.clear();
  }

  function retryNow(): void {
    cancelRetryTimers();
    startSendableItems();
  }

  const subscriptions = [queue.store.subscribe(startSendableItems), network.subscribe(retryNow)];
  startSendableItems();
  return {
    retryNow,
    stop() {
      isStopped = true;
      cancelRetryTimers();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
