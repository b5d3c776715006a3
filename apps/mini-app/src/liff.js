/** LIFF's pluggable SDK, with only the APIs that the adapters call. */
import liff from '@line/liff/core';
import GetAccessToken from '@line/liff/get-access-token';
import GetDecodedIdToken from '@line/liff/get-decoded-id-token';
import GetIdToken from '@line/liff/get-id-token';
import IsApiAvailable from '@line/liff/is-api-available';
import IsInClient from '@line/liff/is-in-client';
import IsLoggedIn from '@line/liff/is-logged-in';
import Login from '@line/liff/login';
import Logout from '@line/liff/logout';
import OpenWindow from '@line/liff/open-window';
import ScanCodeV2 from '@line/liff/scan-code-v2';
import ShareTargetPicker from '@line/liff/share-target-picker';

const LIFF_MODULES = [
  GetAccessToken,
  GetDecodedIdToken,
  GetIdToken,
  IsApiAvailable,
  IsInClient,
  IsLoggedIn,
  Login,
  Logout,
  OpenWindow,
  ScanCodeV2,
  ShareTargetPicker,
];

for (const LiffModule of LIFF_MODULES) {
  liff.use(new LiffModule());
}

export { liff };
