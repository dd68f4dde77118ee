import type { Services } from "../../types";
import type { AppThunk } from "../createAppStore";

interface RecognitionJob {
  controller: AbortController;
  completion: Promise<void>;
}

/** A job is not serializable, so it is kept beside the store that owns `services`. */
const latestJobs = new WeakMap<Services, RecognitionJob>();

/** Aborts the previous job and starts `run` once that job has ended. `run` must not reject. */
export function startRecognitionJob(
  services: Services,
  run: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const completion = abortRecognitionJob(services).then(() => run(controller.signal));
  latestJobs.set(services, { controller, completion });
  return completion;
}

async function abortRecognitionJob(services: Services): Promise<void> {
  const job = latestJobs.get(services);
  job?.controller.abort();
  await job?.completion;
}

/** Stops a running recognition. Resolves once it can write no further row or file. */
export function cancelRecognition(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) => abortRecognitionJob(services);
}
