import sharp from 'sharp';
import { addDays } from '../../core/common/dates.js';
import { addTemplate, approveLess, draftClaim, submitClaim } from '../../sample/claims.js';
import { decideItem } from '../../sample/company.js';
import { MANAGER } from '../../sample/profile.js';

const WITH_GST = { asksTax: true, taxRates: ['9'] };

const TRAVEL = {
  name: 'Travel',
  receiptRequired: true,
  maxPerItem: '800.00',
  fields: [
    {
      key: 'project',
      label: 'Project',
      type: 'select',
      required: true,
      options: ['Harbour Bank', 'Northwind', 'Internal'],
    },
    { key: 'purpose', label: 'Purpose of the trip', type: 'text', required: true },
  ],
};

const MEALS = {
  name: 'Meals and entertainment',
  receiptRequired: true,
  maxPerItem: '250.00',
  ...WITH_GST,
  fields: [
    { key: 'people', label: 'Number of people', type: 'number', required: true, help: 'Count yourself too.' },
  ],
};

const MEDICAL = { name: 'Medical and dental', receiptRequired: true, yearlyLimit: '500.00', ...WITH_GST };

const MILEAGE = { name: 'Mileage', unitName: 'km', unitRate: '0.60' };

const drawReceipt = ({ shop, description, date, price }) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" font-family="monospace" font-size="24">
      <rect width="600" height="800" fill="#8a7f73"/><rect x="60" y="40" width="480" height="720" fill="#fbfaf6"/>
      <text x="300" y="130" text-anchor="middle" font-size="32" font-weight="bold">${shop}</text>
      <text x="300" y="180" text-anchor="middle">${date}</text>
      <path d="M90 230H510M90 430H510" stroke="#444" stroke-dasharray="8 6"/>
      <text x="90" y="300">${description}</text>
      <text x="90" y="490" font-weight="bold">TOTAL</text>
      <text x="510" y="490" text-anchor="end" font-weight="bold">${price}</text>
      <text x="300" y="680" text-anchor="middle">Thank you</text></svg>`),
  )
    .jpeg()
    .toBuffer();

export async function seed({ admin, manager, employee, colleagues, today, server }) {
  let date;
  const goBack = (days) => {
    date = addDays(today, -days);
    return server.setTime(`${date}T06:20:00Z`);
  };

  async function bought(person, shop, description, price) {
    const printed = price.amount ?? `${price.originalCurrency} ${price.originalAmount}`;
    const { fileId } = await person.upload(
      await drawReceipt({ shop, description, date, price: printed }),
      'Receipt.jpg',
    );
    return { date, description, receiptFileId: fileId, ...price };
  }
  const drove = (description, quantity) => ({ date, description, quantity });
  const decide = async (submitting, ...decision) => decideItem(manager, (await submitting).id, ...decision);

  await goBack(22);
  await admin.put('/approval-flows/claim', {
    steps: [MANAGER, { approverRule: 'department_head', above: '500.00' }],
  });
  const [travel, meals, medical, mileage] = [
    await addTemplate(admin, TRAVEL),
    await addTemplate(admin, MEALS),
    await addTemplate(admin, MEDICAL),
    await addTemplate(admin, MILEAGE),
  ];
  await decide(submitClaim(employee, mileage, [drove('Office to Changi and back', '42')]));
  await goBack(16);
  const { id } = await admin.post('/claims/exports', {});
  await admin.post(`/claims/exports/${id}/payment`, { paidOn: date });

  await goBack(12);
  const dinner = await bought(employee, 'Lantern House', 'Dinner with Northwind', {
    amount: '186.40',
    taxRate: '9',
  });
  await decide(
    submitClaim(employee, meals, [dinner], { people: 4 }),
    'rejected',
    'Please attach the itemised bill.',
  );
  const lunch = await bought(colleagues[0], 'Kopi Corner', 'Team lunch', { amount: '174.20', taxRate: '9' });
  const lunchClaim = await submitClaim(colleagues[0], meals, [lunch], { people: 5 });
  await approveLess(manager, lunchClaim, ['150.00'], 'Team lunches are up to 30.00 a head.');

  await goBack(8);
  await admin.put(`/claims/templates/${travel.id}`, { ...TRAVEL, maxPerItem: '600.00' });
  const taxi = await bought(employee, 'City Cabs', 'Taxi to the airport', { amount: '32.50' });
  await decide(submitClaim(employee, travel, [taxi], { project: 'Internal', purpose: 'Planning day' }));

  await goBack(4);
  const flight = await bought(colleagues[1], 'Straits Air', 'Flights to Jakarta', { amount: '564.00' });
  await decide(submitClaim(colleagues[1], travel, [flight], { project: 'Northwind', purpose: 'Kick-off' }));

  await goBack(2);
  const trip = [
    await bought(employee, 'Hotel Melati', 'Two nights', {
      originalAmount: '760.00',
      originalCurrency: 'MYR',
      rate: '0.3012',
    }),
    await bought(employee, 'Straits Air', 'Return flight', { amount: '248.00' }),
    taxi,
  ];
  await submitClaim(employee, travel, trip, { project: 'Harbour Bank', purpose: 'Workshop in Kuala Lumpur' });
  await submitClaim(colleagues[1], mileage, [
    drove('Site visit, Jurong', '38.5'),
    drove('Site visit, Tuas', '61'),
  ]);
  await goBack(1);
  await draftClaim(employee, mileage, [drove('Client visit', '18')]);
  await server.setTime(null);

  // Dated today, so that it counts against the present year's limit on any day of the year.
  date = today;
  const filling = await bought(employee, 'Orchard Dental', 'Two fillings', {
    amount: '327.00',
    taxRate: '9',
  });
  await decide(submitClaim(employee, medical, [filling]));
}
