<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's leaf (ISC licence), within the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="15.25" android:translateY="15.25">
        <path
            android:pathData="M11 20a10 10 0 0 0 10 -10 25.9 25.9 0 0 0 -1.04 -7.281 1 1 0 0 0 -1.755 -0.325C15.833 5.5 13 5.5 9.8 6.1A7 7 0 0 0 11 20 M2 21a5 5 0 0 1 2.911 -4.544C7.613 15.212 8.351 15.24 11 13"
            android:strokeColor="@color/leaf"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
