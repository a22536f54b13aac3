// Between a template and the builder's form.
import { ALWAYS } from '../../core/claims/rules/rates';
import { NEW_YEAR } from '../../core/common/years';
import { toBuilderField, toFieldBody } from './customFields';

/** Offered in the builder, and stored only when the admin saves one. Rates and limits are the company's to type. */
export const STARTERS = {
  travel: {
    name: 'Travel',
    icon: 'airplane-outline',
    about: 'Fares, hotels and meals on one trip',
    receiptRequired: true,
    fields: [
      { label: 'Destination', type: 'text', required: true },
      { label: 'Purpose of the trip', type: 'text', required: true },
      { label: 'Departure date', type: 'date' },
      { label: 'Category', type: 'select', perItem: true, options: ['Fare', 'Hotel', 'Meal', 'Other'] },
    ],
  },
  meals: {
    name: 'Meals and entertainment',
    icon: 'restaurant-outline',
    about: 'Who came, and why',
    receiptRequired: true,
    fields: [
      {
        label: 'Occasion',
        type: 'select',
        required: true,
        options: ['Client meeting', 'Team meal', 'Working late'],
      },
      { label: 'Number of people', type: 'number', required: true },
      { label: 'Guests', type: 'text', help: 'Their names and companies.' },
    ],
  },
  mileage: {
    name: 'Mileage',
    icon: 'car-outline',
    about: 'A rate for each kilometre or mile',
    unitName: 'km',
    fields: [{ label: 'Vehicle registration', type: 'text' }],
  },
  allowance: {
    name: 'Daily allowance',
    icon: 'today-outline',
    about: 'A fixed amount for each day away',
    unitName: 'day',
    fields: [{ label: 'Destination', type: 'text', required: true }],
  },
};

export const toBuilderValues = ({
  name = '',
  fields = [],
  maxPerItem,
  receiptRequired = false,
  active = true,
  unitName,
  unitRate,
  yearlyLimit,
  yearStartsOn = NEW_YEAR,
  asksTax = false,
  taxRates = [],
} = {}) => ({
  name,
  fields: fields.map(toBuilderField),
  maxPerItem: maxPerItem ?? '',
  receiptRequired,
  retired: !active,
  isPriced: Boolean(unitName),
  unitName: unitName ?? '',
  unitRate: unitRate ?? '',
  rateFrom: '',
  isRateForAlways: false,
  yearlyLimit: yearlyLimit ?? '',
  yearStartsOn,
  asksTax,
  taxRates: taxRates.join('\n'),
});

export const toTemplateBody = ({
  name,
  fields,
  maxPerItem,
  receiptRequired,
  retired,
  isPriced,
  unitName,
  unitRate,
  rateFrom,
  isRateForAlways,
  yearlyLimit,
  yearStartsOn,
  asksTax,
  taxRates,
}) => ({
  name,
  fields: fields.map(toFieldBody),
  maxPerItem: maxPerItem || null,
  receiptRequired,
  active: !retired,
  unitName: isPriced ? unitName : null,
  unitRate: (isPriced && unitRate) || null,
  rateFrom: isRateForAlways ? ALWAYS : rateFrom || null,
  yearlyLimit: yearlyLimit || null,
  yearStartsOn,
  asksTax,
  taxRates: asksTax ? (taxRates.replace(/,(?=\d)/g, '.').match(/[^\s%,;]+/g) ?? []) : [],
});
