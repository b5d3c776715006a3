/** A failure with a stable `code`, from the API or from the device. */
export class AppError extends Error {
  constructor({ code, message }) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

const TRANSIENT_CODES = ['network_unavailable', 'server_error', 'database_unavailable'];

/** Whether the same request may succeed if it is sent again. */
export const isTransientError = (error) => TRANSIENT_CODES.includes(error.code);

const UNEXPECTED_ERROR_MESSAGE = 'ระบบขัดข้องชั่วคราว กรุณาลองอีกครั้ง';

export const MESSAGES_BY_CODE = {
  network_unavailable: 'เชื่อมต่อไม่ได้ กรุณาตรวจสอบอินเทอร์เน็ต',
  server_error: UNEXPECTED_ERROR_MESSAGE,
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  database_unavailable: UNEXPECTED_ERROR_MESSAGE,
  validation_failed: 'ข้อมูลไม่ถูกต้อง กรุณาตรวจสอบแล้วลองอีกครั้ง',
  unauthenticated: 'กรุณาเข้าสู่ระบบอีกครั้ง',
  forbidden: 'บัญชีของคุณไม่มีสิทธิ์ทำรายการนี้',
  not_found: 'ไม่พบข้อมูลนี้ อาจถูกลบไปแล้ว หรือเป็นของบัญชีอื่น',
  body_too_large: 'ข้อมูลมีขนาดใหญ่เกิน 1 MB',

  camera_denied: 'ตามนัดยังไม่ได้รับอนุญาตให้ใช้กล้อง จึงถ่ายรูปไม่ได้ คุณเลือกไฟล์แทน หรืออนุญาตในการตั้งค่าได้',
  photos_denied: 'ตามนัดยังไม่ได้รับอนุญาตให้เข้าถึงคลังรูป กรุณาอนุญาตในการตั้งค่าของเครื่อง',
  location_denied: 'ตามนัดยังไม่ได้รับอนุญาตให้ใช้ตำแหน่ง คุณพิมพ์ชื่อเขตหรืออำเภอแทนได้',
  location_unavailable: 'หาตำแหน่งของคุณไม่พบ กรุณาเปิด GPS หรือพิมพ์ชื่อเขตหรืออำเภอ',

  code_incorrect: 'รหัสไม่ถูกต้อง กรุณาตรวจสอบอีเมลฉบับล่าสุด',
  code_expired: 'รหัสหมดอายุแล้ว กรุณาขอรหัสใหม่',
  code_attempts_exceeded: 'กรอกรหัสผิดครบ 5 ครั้งแล้ว กรุณาขอรหัสใหม่',
  code_resend_too_soon: 'เราเพิ่งส่งรหัสไป กรุณารอ 1 นาทีก่อนขอใหม่',
  code_rate_limited: 'ขอรหัสบ่อยเกินไป กรุณาลองใหม่ในอีก 1 ชั่วโมง หรือล็อกอินด้วย LINE',
  mail_unavailable: 'ส่งอีเมลไม่สำเร็จ กรุณาลองอีกครั้ง หรือล็อกอินด้วย LINE',
  mail_recipient_refused: 'ส่งถึงอีเมลนี้ไม่ได้ กรุณาตรวจสอบตัวสะกด',
  line_rejected: 'ล็อกอินด้วย LINE ไม่สำเร็จ กรุณาลองอีกครั้ง',
  line_token_expired: 'การเชื่อมต่อกับ LINE หมดอายุ กรุณาล็อกอินอีกครั้ง',
  line_unavailable: 'ติดต่อ LINE ไม่ได้ในขณะนี้ กรุณาลองอีกครั้ง',
  line_account_mismatch: 'กรุณายืนยันด้วยบัญชี LINE เดียวกับที่ใช้เข้าสู่ระบบ',
  profile_incomplete: 'กรุณากรอกชื่อและเบอร์มือถือก่อน',
  deletion_blocked: 'ยังลบบัญชีไม่ได้ เพราะมีรายการที่ต้องจัดการก่อน',

  slip_too_large: 'รูปสลิปต้องมีขนาดไม่เกิน 5 MB',
  file_too_large: 'ไฟล์ต้องมีขนาดไม่เกิน 20 MB',
  file_empty: 'ไฟล์นี้ว่างเปล่า กรุณาเลือกไฟล์อื่น',
  image_too_large: 'รูปต้องมีความละเอียดไม่เกิน 50 ล้านพิกเซล',
  image_invalid: 'เปิดไฟล์นี้เป็นรูปไม่ได้ กรุณาเลือกรูป JPEG หรือ PNG',
  media_unavailable: 'ไฟล์ที่แนบไว้ใช้ไม่ได้แล้ว กรุณาแนบอีกครั้ง',
  upload_rate_limited: 'ส่งไฟล์ได้ไม่เกิน 120 ไฟล์ต่อชั่วโมง กรุณาลองใหม่ภายหลัง',

  store_closed: 'ร้านนี้เลิกให้บริการแล้ว',
  closure_blocked: 'ยังปิดร้านไม่ได้ เพราะมีรายการที่ต้องจัดการก่อน',
  catalog_limit_reached: 'เพิ่มได้ไม่เกิน 200 รายการต่อร้าน กรุณาแก้ไขรายการเดิมแทน',
  invitation_invalid: 'รหัสเชิญไม่ถูกต้อง ถูกใช้แล้ว หรือหมดอายุ กรุณาขอรหัสใหม่จากเจ้าของร้าน',
  already_operator: 'คุณอยู่ในทีมงานของร้านนี้แล้ว',
  self_service_forbidden: 'รายการนี้เป็นของคุณเอง กรุณาให้เจ้าของร้านหรือทีมงานคนอื่นทำแทน',

  slot_taken: 'เวลานี้เพิ่งถูกจองไป',
  slot_unavailable: 'เวลานี้จองไม่ได้แล้ว',
  service_unavailable: 'บริการนี้ปิดรับจองแล้ว กรุณาเลือกบริการอื่น',
  staff_unavailable: 'ผู้ให้บริการที่เลือกไม่ได้รับบริการนี้แล้ว กรุณาเลือกใหม่',
  no_free_time: 'วันนี้ไม่มีเวลาว่างพอสำหรับบริการนี้แล้ว',
  booking_limit_reached: 'จองร้านเดียวกันค้างไว้ได้ไม่เกิน 10 รายการ',
  hold_exists: 'คุณมีการจองที่รอจ่ายมัดจำกับร้านนี้อยู่ กรุณาจ่ายหรือยกเลิกรายการนั้นก่อน',
  action_not_allowed: 'ทำรายการนี้ไม่ได้แล้ว เพราะสถานะการจองเปลี่ยนไป',
  queue_date_fixed: 'ลูกค้าเช็กอินแล้ว จึงเลื่อนได้เฉพาะภายในวันเดียวกัน',
  amount_changed: 'ยอดเงินเพิ่งเปลี่ยนไป กรุณาตรวจสอบยอดใหม่แล้วยืนยันอีกครั้ง',
  date_not_full: 'คิวของวันนี้เพิ่งเปลี่ยนไป กรุณาดูเวลาว่างอีกครั้ง',

  bank_details_required: 'ร้านยังไม่ได้ระบุบัญชีธนาคารหรือพร้อมเพย์',
  insufficient_balance: 'ยอดเงินในกระเป๋าไม่พอ',
  wallet_limit_exceeded: 'หักจากกระเป๋าเงินเกินยอดที่หักได้ กรุณาตรวจสอบยอดอีกครั้ง',
  slip_duplicate: 'สลิปนี้เคยส่งให้ร้านแล้ว กรุณาแนบสลิปของการโอนครั้งนี้',
  topup_already_reviewed: 'สลิปนี้มีคนตรวจไปแล้ว',
  insufficient_points: 'แต้มไม่พอ',
  reward_unavailable: 'ของรางวัลนี้หมดแล้ว',
  voucher_not_found: 'ไม่พบคูปองรหัสนี้ในร้าน กรุณาตรวจสอบรหัส',
  voucher_used: 'คูปองนี้ถูกใช้แล้ว',
  voucher_expired: 'คูปองนี้หมดอายุแล้ว',
  voucher_not_applicable: 'คูปองนี้ใช้กับรายการนี้ไม่ได้',

  review_exists: 'คุณรีวิวการจองนี้แล้ว',
  message_rate_limited: 'ส่งได้ไม่เกิน 60 ข้อความต่อนาที กรุณารอสักครู่',
};

export const getErrorMessage = (error) => MESSAGES_BY_CODE[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
