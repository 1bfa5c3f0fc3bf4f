<?xml version="1.0" encoding="utf-8"?>
<!-- assets/brand/adaptive-icon.svg without its gradients. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="1024" android:viewportHeight="1024">
    <group android:scaleX="0.74" android:scaleY="0.74" android:translateX="512" android:translateY="512">
        <path android:strokeColor="#8C8FDCF5" android:strokeWidth="16" android:pathData="M-360 0A360 360 0 0 1 360 0A360 360 0 0 1 -360 0Z" />
        <path android:fillColor="#664CC4F0" android:pathData="M0 0L-180 -311.8A360 360 0 0 1 275.8 -231.4Z" />
        <path android:strokeColor="@color/accent" android:strokeLineCap="round" android:strokeWidth="18" android:pathData="M0 0L275.8 -231.4" />
        <path android:fillColor="@color/text" android:pathData="M0 -190C46 -122 124 -52 124 32A124 124 0 0 1 -124 32C-124 -52 -46 -122 0 -190Z" />
    </group>
</vector>
