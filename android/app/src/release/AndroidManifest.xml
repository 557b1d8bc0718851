<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Without this permission, no code in the app can open a connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

    <application>
        <!-- ML Kit finds its uploader through this service, and drops its usage events when there is none. -->
        <service
            android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
            tools:ignore="MissingClass"
            tools:node="remove" />
    </application>
</manifest>
