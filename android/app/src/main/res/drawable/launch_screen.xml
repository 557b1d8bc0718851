<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/canvas" />
    <item android:width="120dp" android:height="120dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/ink" />
        </shape>
    </item>
    <item android:width="180dp" android:height="180dp" android:drawable="@drawable/leaf" android:gravity="center" />
</layer-list>
