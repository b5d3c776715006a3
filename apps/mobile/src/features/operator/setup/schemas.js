/** Each schema turns a form's values into the body that the API takes. */
import { z } from 'zod';

import { findHoursError, ungroupHours } from './hours';
import { calculateTimeOffInterval } from './timeOff';
import {
  MAX_AMOUNT_BAHT,
  createIntegerSchema,
  createNameSchema,
  createTextSchema,
  phoneNumberSchema,
} from '../../../lib/validation';

const photoListShape = {
  photos: z.array(z.object({ key: z.string() })),
  pendingFile: z.null('มีรูปที่ยังส่งไม่เสร็จ กรุณาส่งให้เสร็จหรือยกเลิกรูปนั้นก่อน'),
};

function extractPhotoKeys({ photos, pendingFile, ...values }) {
  return { ...values, photoKeys: photos.map(({ key }) => key) };
}

export const storeSchema = z
  .object({
    name: createNameSchema('กรุณากรอกชื่อร้าน'),
    category: z.string('กรุณาเลือกประเภทร้าน'),
    description: createTextSchema(1000),
    ...photoListShape,
  })
  .transform(extractPhotoKeys);

export const branchSchema = z
  .object({
    name: createNameSchema('กรุณากรอกชื่อสาขา'),
    phone: phoneNumberSchema,
    address: createTextSchema(300).min(1, 'กรุณากรอกที่อยู่'),
    position: z.object({ lat: z.number(), lng: z.number() }, 'กรุณาปักหมุดที่ตั้งของสาขา'),
    hoursGroups: z.custom((groups) => findHoursError(groups) === null, {
      error: ({ input }) => findHoursError(input),
    }),
    slotMinutes: z.number(),
    active: z.boolean(),
  })
  .transform(({ position, hoursGroups, ...values }) => ({
    ...values,
    ...position,
    hours: ungroupHours(hoursGroups),
  }));

export const serviceSchema = z.object({
  name: createNameSchema('กรุณากรอกชื่อบริการ'),
  priceBaht: createIntegerSchema(0, MAX_AMOUNT_BAHT),
  isStartingPrice: z.boolean(),
  durationMin: createIntegerSchema(5, 720),
  bufferMinutes: z.number(),
  staffIds: z.array(z.string()),
  active: z.boolean(),
});

export const staffSchema = z
  .object({
    name: createNameSchema('กรุณากรอกชื่อผู้ให้บริการ'),
    branchId: z.string(),
    serviceIds: z.array(z.string()),
    workingWeekdays: z.array(z.number()).min(1, 'กรุณาเลือกวันทำงานอย่างน้อย 1 วัน'),
    active: z.boolean(),
    ...photoListShape,
  })
  .refine(({ active, serviceIds }) => !active || serviceIds.length > 0, {
    path: ['serviceIds'],
    error: 'กรุณาเลือกอย่างน้อย 1 บริการ',
  })
  .transform(extractPhotoKeys);

export function createTimeOffSchema(hours) {
  return z
    .object({
      staffId: z.string('กรุณาเลือกผู้ให้บริการ'),
      isWholeDay: z.boolean(),
      dates: z.object({ firstDate: z.string(), lastDate: z.string() }, 'กรุณาเลือกวันที่ลา'),
      times: z.object({ start: z.string(), end: z.string() }),
    })
    .transform(({ staffId, ...period }) => ({
      staffId,
      ...calculateTimeOffInterval(hours, period),
    }))
    .refine(({ start, end }) => start < end, {
      path: ['times'],
      error: 'เวลาสิ้นสุดต้องอยู่หลังเวลาเริ่ม',
    });
}

export const invitationSchema = z.object({ code: createTextSchema(40).min(1, 'กรุณากรอกรหัสเชิญ') });
