<?xml version="1.0" encoding="utf-8"?>
<!-- CloudSnow from Phosphor Icons (MIT). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp" android:height="40dp" android:viewportWidth="256" android:viewportHeight="256">
    <path android:fillColor="@color/text" android:pathData="M88 196a12 12 0 1 1-12-12 12 12 0 0 1 12 12m28 4a12 12 0 1 0 12 12 12 12 0 0 0-12-12m48-16a12 12 0 1 0 12 12 12 12 0 0 0-12-12m-96 40a12 12 0 1 0 12 12 12 12 0 0 0-12-12m88 0a12 12 0 1 0 12 12 12 12 0 0 0-12-12m75.87-136.45a76 76 0 0 0-151.78.73A8.18 8.18 0 0 1 72 96h-.6a8.14 8.14 0 0 1-7.4-8.61 92.5 92.5 0 0 1 2.33-16.51 4 4 0 0 0-5-4.78A52.09 52.09 0 0 0 24 116.36C24.2 145.07 48.12 168 76.84 168H156a76.08 76.08 0 0 0 75.87-80.45" />
</vector>
