import { parentPort, workerData } from 'node:worker_threads';
import { readApplicationForm } from '../../src/domain/applicationForm/readApplicationForm';
import { documentHtml } from '../../src/pdf/documentHtml';
import { readUdf } from '../../src/udf/readUdf';
import { UdfError } from '../../src/udf/UdfError';
import { readBackup } from './readBackup';

/** Each returns `read`, or the reason for a clear refusal. Whatever one throws ends the worker and fails the test. */
const READERS = {
  async udf(bytes) {
    try {
      // What was read must also be printable.
      documentHtml(await readUdf(bytes));
      return 'read';
    } catch (error) {
      if (error instanceof UdfError) return error.reason;
      throw error;
    }
  },

  applicationForm(text) {
    const reading = readApplicationForm(text);
    return reading.ok ? 'read' : reading.reason;
  },

  backup: readBackup,
};

parentPort.on('message', async (input) => parentPort.postMessage(await READERS[workerData](input)));
parentPort.postMessage('ready');
