// Between a leave type and the values of its editor.
import { hasYear } from '../../core/leave/rules/days';
import { newType, policyOn } from '../../core/leave/rules/policy';
import { toNumber } from './numberText';

const asText = (number) => String(number ?? '');

/** After an upgrade, a type scales by working days only from its next year, unless the admin brings that forward. */
export const scalesLater = (type, today) =>
  Boolean(type?.scaleByWorkdays) && !policyOn(type, today).scaleByWorkdays;

export function toValues(fields, today) {
  const type = newType(fields, today);
  const [expiryMonth = '', expiryDay = ''] = type.carryExpiresOn?.split('-') ?? [];
  const { regionIds = [], departmentIds = [], employeeIds = [] } = type.offeredTo ?? {};
  return {
    name: type.name ?? '',
    allowHalfDay: fields.allowHalfDay ?? true,
    requiresAttachment: type.requiresAttachment,
    unlimited: type.unlimited,
    active: type.active,
    defaultDays: asText(type.defaultDays),
    carryCapDays: asText(type.carryCapDays),
    expiryMonth,
    expiryDay,
    yearStartsOn: type.yearStartsOn,
    earning: type.earning,
    serviceSteps: type.serviceSteps.map(({ afterMonths, days }) => ({
      key: afterMonths,
      afterMonths: asText(afterMonths),
      days: asText(days),
    })),
    scaleByWorkdays: type.scaleByWorkdays,
    scalesThisYear: false,
    rounding: type.rounding,
    waitMonths: asText(type.waitMonths || null),
    countsCalendarDays: type.countsCalendarDays,
    displacesLeave: type.displacesLeave,
    alsoCountsAgainstId: type.alsoCountsAgainstId ?? '',
    creditLastsMonths: asText(type.creditLastsMonths),
    regionIds,
    departmentIds,
    employeeIds,
  };
}

const earningOf = (values) => ({
  defaultDays: toNumber(values.defaultDays, null),
  earning: values.earning,
  serviceSteps: values.serviceSteps.map(({ afterMonths, days }) => ({
    afterMonths: toNumber(afterMonths),
    days: toNumber(days),
  })),
  scaleByWorkdays: values.scaleByWorkdays,
  rounding: values.rounding,
});

const yearOf = ({ yearStartsOn, carryCapDays, expiryMonth, expiryDay }) => ({
  yearStartsOn,
  carryCapDays: toNumber(carryCapDays, null),
  carryExpiresOn: expiryMonth ? `${expiryMonth}-${expiryDay}` : null,
});

/** Fields that the editor does not show for these values are not sent. */
export function toBody(values) {
  const { regionIds, departmentIds, employeeIds } = values;
  return {
    name: values.name,
    allowHalfDay: values.allowHalfDay,
    requiresAttachment: values.requiresAttachment,
    unlimited: values.unlimited,
    active: values.active,
    waitMonths: toNumber(values.waitMonths, 0),
    countsCalendarDays: values.countsCalendarDays,
    displacesLeave: values.displacesLeave,
    alsoCountsAgainstId: values.alsoCountsAgainstId || null,
    creditLastsMonths: hasYear(values) ? toNumber(values.creditLastsMonths, null) : null,
    offeredTo: { regionIds, departmentIds, employeeIds },
    ...(!values.unlimited && earningOf(values)),
    ...(hasYear(values) && yearOf(values)),
  };
}

export const fieldOf = (path) => (path === 'carryExpiresOn' ? 'expiryMonth' : path.replace('offeredTo.', ''));
