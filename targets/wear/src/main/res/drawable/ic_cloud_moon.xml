<?xml version="1.0" encoding="utf-8"?>
<!-- CloudMoon from Phosphor Icons (MIT). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp" android:height="40dp" android:viewportWidth="256" android:viewportHeight="256">
    <path android:fillColor="@color/text" android:pathData="M172 72a76.4 76.4 0 0 0-12.36 1 71.93 71.93 0 0 0-55.47-63.17 8 8 0 0 0-9.59 9.58A56.05 56.05 0 0 1 40 88a56.5 56.5 0 0 1-12.59-1.42 8 8 0 0 0-9.59 9.59 72.22 72.22 0 0 0 32.29 45.06A52 52 0 0 0 92 224h80a76 76 0 0 0 0-152M37.37 104H40a72.08 72.08 0 0 0 72-72v-2.67a55.64 55.64 0 0 1 32 48.05 76.4 76.4 0 0 0-43 43.4 52.4 52.4 0 0 0-9-.78 51.7 51.7 0 0 0-30 9.59A56.22 56.22 0 0 1 37.37 104" />
</vector>
