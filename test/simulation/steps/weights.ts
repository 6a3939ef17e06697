import type { Context, Step } from '../context';
import * as customers from './customers';
import * as device from './device';
import * as management from './management';
import * as office from './office';
import * as plans from './plans';
import * as requests from './requests';
import * as time from './time';
import * as visits from './visits';
import * as workday from './workday';

/** The steps that every schedule needs to make progress, with their relative frequencies. */
const REQUIRED_STEPS: [Step, number][] = [
  [visits.continueVisit, 70],
  [requests.deliverMessage, 70],
  [time.waitBriefly, 16],
  [device.signInAgain, 10],
];

const OPTIONAL_STEPS: [Step, number][] = [
  [visits.takePhoto, 4],
  [visits.discardVisit, 4],
  [workday.clockOut, 2],
  [workday.recordPosition, 4],
  [workday.submitReport, 3],
  [customers.addCustomer, 3],
  [customers.editCustomer, 7],
  [customers.deleteCustomer, 2],
  [plans.addStop, 4],
  [plans.editStop, 4],
  [management.sendGuidance, 4],
  [management.answerGuidance, 10],
  [management.correctOrder, 5],
  [management.correctAttendance, 1],
  [office.changeReportingLine, 1],
  [office.changeTimeZone, 1],
  [office.changeProduct, 1],
  [office.takeOrderBatch, 1],
  [office.runServerSchedule, 1],
  [requests.loseRequest, 7],
  [requests.loseResponse, 6],
  [requests.deliverDelayedRequest, 3],
  [requests.repeatRequest, 3],
  [requests.shortenPage, 6],
  [requests.toggleSignal, 4],
  [device.restartApp, 3],
  [device.scheduleCrash, 5],
  [device.revokeTokens, 1],
  [device.resolveFailedItem, 5],
  [time.setClock, 3],
  [time.waitUntilMidnight, 1],
];

/**
 * Returns the steps to draw from, each repeated by its weight. Every schedule omits some optional
 * steps and triples others, which reaches rare combinations sooner than one fixed distribution.
 */
export function createStepPool({ random }: Context): Step[] {
  const repeatStep = (step: Step, count: number) => Array<Step>(count).fill(step);
  return [
    ...REQUIRED_STEPS.flatMap(([step, weight]) => repeatStep(step, weight)),
    ...OPTIONAL_STEPS.flatMap(([step, weight]) =>
      repeatStep(step, weight * random.pickItem([0, 1, 1, 3])),
    ),
  ];
}
