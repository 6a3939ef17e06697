import { createCustomerDefaults } from '../../../src/domain/customers';
import { toInstant } from '../../../src/domain/days';
import * as customerActions from '../../../src/services/customers/actions';
import { hasVisits, readCustomerDetails } from '../../../src/services/customers/details';
import { northOfShop, SHOP } from '../../support/samples';
import type { Step } from '../context';
import { EDITED_CUSTOMER_FIELDS, targets } from '../model';
import { pickCustomer } from './inputs';

export const addCustomer: Step = (context, phone) => {
  const { model, random } = context;
  const id = random.nextUuid();
  const text = model.createText('name');
  const now = toInstant(phone.clock.now());
  const defaults = createCustomerDefaults({ teamId: context.team.id, userId: phone.user.id, now });
  context.logStep(phone, `add customer ${id}`);
  phone.startAction(async (book) => {
    await customerActions.saveCustomer(book, id, { ...defaults, ...SHOP, name: text }, null);
    model.customerIds.add(id);
    const target = targets.customerField(id, 'name');
    model.textWrites.push({ target, text, phoneName: phone.name });
  });
};

export const editCustomer: Step = async (context, phone) => {
  const { model, random } = context;
  const customer = await pickCustomer(context, phone);
  if (!customer) return;
  const field = random.pickItem(EDITED_CUSTOMER_FIELDS);
  const text = model.createText(field);
  const pin = random.nextBoolean(0.2) ? northOfShop(random.nextInteger(0, 900)) : {};
  context.logStep(phone, `set "${text}" on customer ${customer.id}`);
  phone.startAction(async (book) => {
    const values = { ...customer, ...pin, [field]: text };
    await customerActions.saveCustomer(book, customer.id, values, customer);
    const target = targets.customerField(customer.id, field);
    model.textWrites.push({ target, text, phoneName: phone.name });
  });
};

export const deleteCustomer: Step = async (context, phone) => {
  const customer = await pickCustomer(context, phone);
  if (!customer || hasVisits(await readCustomerDetails(phone.sql, customer.id))) return;
  context.logStep(phone, `delete customer ${customer.id}`);
  phone.startAction(async (book) => {
    await customerActions.deleteCustomer(book, customer.id);
    context.model.deletedCustomerIds.add(customer.id);
  });
};
