// Between a template and the builder's form.
import newId from './newId';

export const FIELD_KINDS = {
  text: { label: 'Text', icon: 'text-outline' },
  number: { label: 'Number', icon: 'calculator-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
  select: { label: 'Select', icon: 'list-outline' },
};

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

/** A new field's key is made here, once, and then survives every renaming and move. */
export const toBuilderField = ({
  key = `field_${newId().slice(-8)}`,
  label = '',
  type = 'text',
  required = false,
  help = '',
  options = [],
} = {}) => ({
  key,
  label,
  type,
  required,
  help,
  options: options.join('\n'),
});

export const toBuilderValues = ({
  name = '',
  fields = [],
  maxPerItem,
  receiptRequired = false,
  active = true,
  unitName,
  unitRate,
} = {}) => ({
  name,
  fields: fields.map(toBuilderField),
  maxPerItem: maxPerItem ?? '',
  receiptRequired,
  retired: !active,
  isPriced: Boolean(unitName),
  unitName: unitName ?? '',
  unitRate: unitRate ?? '',
});

const linesOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

export const toTemplateBody = ({
  name,
  fields,
  maxPerItem,
  receiptRequired,
  retired,
  isPriced,
  unitName,
  unitRate,
}) => ({
  name,
  fields: fields.map(({ options, ...field }) => ({
    ...field,
    options: field.type === 'select' ? linesOf(options) : null,
  })),
  maxPerItem: maxPerItem || null,
  receiptRequired,
  active: !retired,
  unitName: isPriced ? unitName : null,
  unitRate: (isPriced && unitRate) || null,
});
