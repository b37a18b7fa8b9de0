import type { Registration } from '@dishwasher/domain/accounts/account-schemas';

export const DEMO_MANAGER: Registration = {
  name: 'Demo Manager',
  email: 'manager@example.com',
  password: 'demo-password',
  role: 'manager',
  company: 'Demo Bistro (simulated data)',
};

export const DEMO_TECHNICIAN: Registration = {
  name: 'Demo Technician',
  email: 'technician@example.com',
  password: 'demo-password',
  role: 'service',
  company: 'Demo Service (simulated data)',
  certificationNo: 'DEMO-0001',
};
