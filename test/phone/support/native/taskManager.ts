import type { TaskManagerError, TaskManagerTaskExecutor } from 'expo-task-manager';
import { phone } from '../fakePhone';

export function defineTask(taskName: string, executeTask: TaskManagerTaskExecutor) {
  phone.process.tasksByName.set(taskName, executeTask);
}

/** Runs the location task to completion. Like Expo, unregisters it if the process has not defined it. */
export async function runLocationTask(data: unknown, error: TaskManagerError | null = null) {
  if (!phone.locationTask?.isRunning) return;
  const taskName = phone.locationTask.name;
  const executeTask = phone.process.tasksByName.get(taskName);
  if (executeTask) await executeTask({ data, error, executionInfo: { taskName, eventId: '1' } });
  else phone.locationTask = null;
}
